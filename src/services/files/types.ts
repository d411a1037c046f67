export type Append = (bytes: Uint8Array) => void;

/** A file that the user chose. It is read in pieces, since a backup can be larger than memory. */
export interface PickedFile {
  size: number;
  /** Returns fewer bytes at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  /** Removes the app's temporary copy. The user's file stays. */
  release(): void;
}

/** Files in and out, through the system's picker and share sheet. */
export interface UserFiles {
  /** Null when the user cancels. */
  pick(): Promise<PickedFile | null>;
  /** Lets `fill` write a file, then hands it to the user. */
  share(name: string, mimeType: string, fill: (append: Append) => Promise<void>): Promise<void>;
}
