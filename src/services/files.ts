export interface Files {
  exists(path: string): Promise<boolean>;
}
