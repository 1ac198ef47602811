import { run } from "./run.js";

const { npm_package_resolved, npm_config_global, _PACOTE_NO_PREPARE_ } = process.env;

// For a global install of a git URL, npm prepares the clone in the very folder that it is unpacking
// the dependencies into. That fails minutes later, with an error that names neither.
if (_PACOTE_NO_PREPARE_ && npm_config_global === "true") {
  console.error(
    "npm cannot install this globally from a git URL. " +
      'Run "npm pack" with the URL, then "npm install --global" with the file that it makes.',
  );
  process.exit(1);
}

// npm runs `prepare` after every install in a checkout, where a build would only cost time. It
// sets this variable only when it turns the checkout into a package: `npm pack`, or a git URL.
if (npm_package_resolved && !run("npm run -s build")) process.exit(1);
