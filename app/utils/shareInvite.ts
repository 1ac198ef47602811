import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

/** Hands the invite to the share sheet. A browser has none to rely on, and copies the link. */
export async function shareLink(words: string, link: string): Promise<"shared" | "copied"> {
  await Share.share({ message: `${words}\n${link}` });
  return "shared";
}

async function sharePng(base64: string): Promise<void> {
  const file = new File(Paths.cache, "pass.png");
  file.write(base64.replace(/\s/g, ""), { encoding: "base64" });
  await shareAsync(file.uri, { mimeType: "image/png", UTI: "public.png" });
}

/** Null in a browser. */
export const sharePicture: typeof sharePng | null = sharePng;
