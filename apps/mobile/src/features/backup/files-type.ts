export interface OutgoingFile {
  name: string;
  mimeType: 'application/json' | 'text/csv';
  text: string;
}

export interface PickedFile {
  size: number;
  text(): Promise<string>;
}

export interface Files {
  /** The share sheet on phones, and a download on the web. */
  offer(file: OutgoingFile): Promise<void>;
  /** Undefined when the player cancels. */
  pick(): Promise<PickedFile | undefined>;
}
