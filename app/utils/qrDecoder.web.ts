import { prepareZXingModule } from "barcode-detector";
import decoderUrl from "zxing-wasm/reader/zxing_reader.wasm";

// Left alone, expo-camera would load its decoder from a CDN.
prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });
