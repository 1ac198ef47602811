// A browser has no keychain. Its storage is the origin's own, and the origin runs only our script.
export { default as vault } from "@react-native-async-storage/async-storage";
