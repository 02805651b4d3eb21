/** localStorage keys through which a browser test controls the stand-ins. */
export const STORAGE_KEYS = {
  unrevokedTokens: 'deskbell.unrevoked-tokens',
  sessionToken: 'deskbell.session-token',
  /** "granted" (the default), "requestable" or "blocked". */
  notificationPermission: 'deskbell.notification-permission',
  /** "granted" (the default), "requestable" or "blocked". */
  microphonePermission: 'deskbell.microphone-permission',
  /** "granted" (the default), "requestable" or "blocked". */
  cameraPermission: 'deskbell.camera-permission',
  /** "granted" (the default), "requestable" or "blocked". */
  contactsPermission: 'deskbell.contacts-permission',
  /** Any value limits access to a few contacts, as iOS can. */
  limitContacts: 'deskbell.limit-contacts',
  pushToken: 'deskbell.push-token',
  /** Any value hides the demo logins on the sign-in screen. */
  hideDemoLogins: 'deskbell.hide-demo-logins',
};

/** A `CustomEvent` on `window`, with the push data as `detail`, simulates a notification tap. */
export const NOTIFICATION_TAP_EVENT = 'deskbell.notification-tap';
