export const A4_SIZE_PT = { width: 595, height: 842 };

/** Three times the size at which a report prints the logo. */
const LOGO_MAX_SIZE_PX = { width: 480, height: 144 };

type ImageSize = { width: number; height: number };

/** PDFs are unencrypted, so they are stored in the cache, which the system may clear at any time. */
export type ReportFiles = {
  /** Prints html on A4 pages and stores the PDF, replacing any file named fileName. */
  printPdf: (html: string, fileName: string) => Promise<void>;
  hasPdf: (fileName: string) => boolean;
  sharePdf: (fileName: string) => Promise<void>;
  readPdfBase64: (fileName: string) => Promise<string>;
  deleteStoredPdfs: () => void;
  /** Returns a downscaled PNG as a data URI, or null when the picker is cancelled. */
  pickLogo: () => Promise<string | null>;
};

/** Keeps the aspect ratio and never enlarges. */
export function fitLogoSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, LOGO_MAX_SIZE_PX.width / width, LOGO_MAX_SIZE_PX.height / height);
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
