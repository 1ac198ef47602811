import { run } from "./run.js";

// npm runs `prepare` after every install in a checkout, where a build would only cost time. It
// sets this variable only when it turns the checkout into a package: `npm pack`, or a git URL.
if (process.env.npm_package_resolved && !run("npm run -s build")) process.exit(1);
