import type { ComponentType } from 'react';

export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
  /** Lists the tokens of ended sessions that the server has not yet revoked. */
  listUnrevokedTokens(): Promise<string[]>;
  setUnrevokedTokens(tokens: string[]): Promise<void>;
}

/** `requestable`: the system prompt can be shown. `blocked`: only system settings can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface Permission {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export interface CallPushData {
  type: 'call.incoming' | 'call.missed' | 'call.voicemail';
  callId: string;
}

export interface ConversationPushData {
  type:
    'message.received' | 'conversation.assigned' | 'note.mentioned' | 'scheduled-text.needs-review';
  conversationId: string;
}

interface PortPushData {
  type: 'port.status';
  portId: string;
}

export type PushData = CallPushData | ConversationPushData | PortPushData;

type Unsubscribe = () => void;

export interface NotificationService {
  permission: Permission;
  getPushToken(): Promise<string>;
  /** Asks the platform to stop delivering pushes until the next `getPushToken`. */
  unregisterPushToken(): Promise<void>;
  /** Reports an incoming call's push that arrives while the app is in the foreground. */
  addIncomingCallListener(listener: () => void): Unsubscribe;
  /** Also reports, once, the tap that launched the app. */
  addTapListener(listener: (data: PushData) => void): Unsubscribe;
  dismissCallNotifications(callId: string): Promise<void>;
  /** While the app is in the foreground, no notification is presented for this conversation. */
  setVisibleConversation(conversationId: string | null): void;
  listNotifiedConversationIds(): Promise<string[]>;
  dismissConversationNotifications(conversationId: string): Promise<void>;
  dismissAllNotifications(): Promise<void>;
  /** Sets the number on the app's icon on iOS. Android derives its badge from the notifications. */
  setBadgeCount(count: number): Promise<void>;
}

type AudioRoute = 'earpiece' | 'speaker';
export type MediaState = 'connecting' | 'connected' | 'disconnected';

/** Carries a call's media only. Ringing, dialing and hanging up go through the API. */
export interface VoiceClient {
  connectLeg(legId: string): Promise<void>;
  disconnectLeg(legId: string): Promise<void>;
  setMuted(isMuted: boolean): Promise<void>;
  setAudioRoute(route: AudioRoute): Promise<void>;
  addMediaStateListener(listener: (legId: string, state: MediaState) => void): Unsubscribe;
}

export interface UnverifiedReceipt {
  sku: string;
  receipt: string;
}

export interface BillingService {
  /** Presents the payment sheet and resolves to a receipt, or rejects with a `BillingError`. */
  purchaseSubscription(sku: string): Promise<string>;
  /** Lists receipts not yet passed to `finishReceipt`, including those from earlier launches. */
  listUnverifiedReceipts(): Promise<UnverifiedReceipt[]>;
  finishReceipt(receipt: string): Promise<void>;
  /** Opens the store's page for fixing a payment or cancelling, for `sku` where it has one. */
  openSubscriptionManagement(sku?: string): Promise<void>;
}

interface LocalFile {
  uri: string;
  name: string;
  type: string;
}

export interface FileService {
  appendFile(formData: FormData, fieldName: string, file: LocalFile): Promise<void>;
  /** Downloads `url` and presents the system's share sheet for it. */
  shareFile(url: string, fileName: string): Promise<void>;
}

/** Keeps the photos of drafts and unsent texts across restarts. */
export interface PhotoStorage {
  /** Resolves to a relative path, since an app update changes the absolute one on iOS. */
  savePhoto(userId: string, temporaryUri: string): Promise<string>;
  getPhotoUri(path: string): string;
  deletePhoto(path: string): void;
  /** Also clears the cache of downloaded photos. */
  deleteUserPhotos(userId: string): void;
}

/** A contact of the phone, with its text as it was typed there. */
export interface AddressBookEntry {
  id: string;
  name: string;
  company: string;
  phones: string[];
}

export interface AddressBook {
  entries: AddressBookEntry[];
  /** True on iOS when the user has shared only some contacts with the app. */
  isLimited: boolean;
}

export interface AddressBookService {
  permission: Permission;
  readAddressBook(): Promise<AddressBook>;
  /** Presents the system picker that shares more contacts while access is limited. */
  extendAccess(): Promise<void>;
}

export interface DateTimePickerProps {
  label: string;
  /** The part of `value` that is edited. The other part keeps its local value. */
  mode: 'date' | 'time';
  value: Date;
  /** The IANA time zone in which `value` is shown and edited. */
  timeZone: string;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
}

/** The platform and vendor dependencies that an entry point passes to `App`. */
export interface Services {
  tokenStorage: TokenStorage;
  notifications: NotificationService;
  microphonePermission: Permission;
  voiceClient: VoiceClient;
  billing: BillingService;
  files: FileService;
  addressBook: AddressBookService;
  cameraPermission: Permission;
  photoStorage: PhotoStorage;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Rendered below the sign-in form, for an entry point that adds a sign-in method. */
  SignInAccessory?: ComponentType;
}
