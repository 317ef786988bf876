export { createPreviewExporter } from './preview-exporter';
export { ShareSheet } from './share-sheet';
