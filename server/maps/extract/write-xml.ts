import type { Element } from "./elements";

const escape = (text: string): string =>
  text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);

function toXml(element: Element): string {
  const position =
    element.type === "node"
      ? ` lat="${element.lat.toFixed(7)}" lon="${element.lon.toFixed(7)}"`
      : "";
  const children = [
    ...(element.type === "way" ? element.refs : []).map((ref) => `<nd ref="${ref}"/>`),
    ...(element.type === "relation" ? element.members : []).map(
      ({ type, ref, role }) => `<member type="${type}" ref="${ref}" role="${role}"/>`,
    ),
    ...Object.entries(element.tags ?? {}).map(
      ([key, value = ""]) => `<tag k="${escape(key)}" v="${escape(value)}"/>`,
    ),
  ];
  return `<${element.type} id="${element.id}"${position}>${children.join("")}</${element.type}>\n`;
}

export const toOsmXml = (elements: Element[]): string =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<osm version="0.6">\n${elements.map(toXml).join("")}</osm>\n`;
