import { setStringAsync } from "expo-clipboard";

export async function shareLink(_words: string, link: string): Promise<"copied"> {
  if (!(await setStringAsync(link))) throw new Error("the browser refused the clipboard");
  return "copied";
}

export const sharePicture = null;
