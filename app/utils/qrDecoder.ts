// A phone decodes QR codes itself. Only the browser needs a decoder: see qrDecoder.web.ts.
export {};
