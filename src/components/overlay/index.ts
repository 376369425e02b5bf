export * from './Dialog';
export * from './MenuSheet';
export {useCloseOverlay, useOpenOverlay} from './overlayContext';
export * from './OverlayProvider';
export * from './PickerSheet';
export * from './Sheet';
export * from './SheetContent';
export type {ToastContent} from './Toast';
export * from './ToastProvider';
