export { DraftPhotos } from './components/DraftPhotos';
export { MessageAttachments } from './components/MessageAttachments';
export { PhotoButton } from './components/PhotoButton';
export { deletePhotos, MAX_PHOTO_COUNT, uploadPhoto, type LocalPhoto } from './lib/local-photo';
