/** Stands in for every icon file. */
export default "Glyph";
