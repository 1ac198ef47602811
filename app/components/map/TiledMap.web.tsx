// Importing react-native-maps blanks a web app, so a browser always gets the plain panel.
export const HAS_TILES = false;
export const TiledMap = (): null => null;
