import { createReadStream } from "node:fs";
import { open } from "node:fs/promises";
import { basename } from "node:path";
import { OSMTransform } from "osm-pbf-parser-node";
import sax from "sax";
import { ImportError } from "../import-error";
import type { Element } from "./elements";

export interface Extract {
  file: string;
  format: "osm.pbf" | "osm";
  bytes: number;
}

/** Tells the format by content, since downloads come with all sorts of names. */
export async function inspectExtract(file: string): Promise<Extract> {
  const handle = await open(file).catch((error: NodeJS.ErrnoException) => {
    throw new ImportError(error.code === "ENOENT" ? `There is no file ${file}.` : error.message);
  });
  try {
    const stats = await handle.stat();
    if (!stats.isFile()) throw new ImportError(`${file} is not a file.`);
    if (stats.size === 0) throw new ImportError(`${basename(file)} is empty.`);
    const start = (await handle.read()).buffer.toString("latin1");
    if (start.startsWith("OSMHeader", 6)) return { file, format: "osm.pbf", bytes: stats.size };
    if (/<osm[\s>]/.test(start)) return { file, format: "osm", bytes: stats.size };
    throw new ImportError(
      `${basename(file)} is not an OpenStreetMap extract. Give an .osm.pbf or an unpacked .osm file.`,
    );
  } finally {
    await handle.close();
  }
}

type Chunks = AsyncIterable<Buffer>;

async function* readPbf(chunks: Chunks): AsyncGenerator<Element[]> {
  // Piped, the parser throws outside any handler on a damaged file. Fed by hand, it throws here.
  const parser = new OSMTransform();
  for await (const chunk of chunks) {
    parser._transform(chunk, "binary", () => {});
    for (let batch; (batch = parser.read() as Element[] | null);) {
      // The header is the one item without a type.
      if (batch[0]?.type) yield batch;
    }
  }
  parser._flush(() => {});
}

async function* readXml(chunks: Chunks): AsyncGenerator<Element[]> {
  const parser = sax.parser(true);
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const batch: Element[] = [];
  let open: Element | undefined;
  parser.onerror = (error) => {
    throw error;
  };
  parser.onopentag = (tag) => {
    const { name, attributes } = tag as sax.Tag;
    const { k = "", v, type = "", role = "" } = attributes;
    const [id, ref] = [Number(attributes.id), Number(attributes.ref)];
    if (name === "node") {
      open = { type: name, id, lat: Number(attributes.lat), lon: Number(attributes.lon) };
    } else if (name === "way") open = { type: name, id, refs: [] };
    else if (name === "relation") open = { type: name, id, members: [] };
    else if (name === "tag" && open) (open.tags ??= {})[k] = v;
    else if (name === "nd" && open?.type === "way") open.refs.push(ref);
    else if (name === "member" && open?.type === "relation") open.members.push({ type, ref, role });
  };
  parser.onclosetag = (name) => {
    if (name !== open?.type) return;
    batch.push(open);
    open = undefined;
  };
  for await (const chunk of chunks) {
    parser.write(decoder.decode(chunk, { stream: true }));
    yield batch.splice(0);
  }
  parser.close();
}

/** Streams the extract's elements in batches. `onProgress` gets the share read, from 0 to 1. */
export async function* readExtract(
  { file, format, bytes }: Extract,
  onProgress: (share: number) => void,
): AsyncGenerator<Element[]> {
  const stream = createReadStream(file);
  try {
    for await (const batch of (format === "osm" ? readXml : readPbf)(stream)) {
      yield batch;
      onProgress(stream.bytesRead / bytes);
    }
  } catch (cause) {
    const reason = (cause as Error).message.replaceAll("\n", ", ");
    throw new ImportError(
      `${basename(file)} is cut short or damaged (${reason}). Download it again.`,
    );
  }
}
