import type { ComponentType, Ref } from 'react';
import type { LocalFile } from './files';

export type CameraPermission = 'undetermined' | 'granted' | 'denied' | 'unavailable';

export interface CameraViewProps {
  /** The camera runs only while this is true. */
  isActive: boolean;
  isTorchOn: boolean;
  onError(error: Error): void;
}

export interface BarcodeScannerProps extends CameraViewProps {
  /** Called with the digits of an EAN-13, EAN-8, UPC-A or UPC-E code, for every frame that shows one. */
  onScan(digits: string): void;
}

export interface PhotoCameraHandle {
  capturePhoto(): Promise<LocalFile>;
}

export interface PhotoCameraProps extends CameraViewProps {
  ref: Ref<PhotoCameraHandle>;
}

/** Both views fill their parent. */
export interface CameraAdapter {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  BarcodeScanner: ComponentType<BarcodeScannerProps>;
  PhotoCamera: ComponentType<PhotoCameraProps>;
}
