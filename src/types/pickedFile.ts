export interface PickedFile {
  name: string;
  uri: string;
  sizeBytes: number;
}
