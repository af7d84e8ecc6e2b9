export interface KeepAwakeAdapter {
  activate(): void;
  deactivate(): void;
}
