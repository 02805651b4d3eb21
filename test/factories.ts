import type { CallSettings } from '@/src/api/call-settings';
export function buildMember(overrides = {}) {
  return {
    id: 'member-maya',
    role: 'owner',
    displayName: 'Maya Chen',
    email: 'maya@harbor.example',
    extension: '801',
    status: 'online',
    statusSource: 'manual',
    statusUntil: null,
    inviteState: 'accepted',
    numberIds: ['number-main'],
    isOnCall: false,
    createdAt: '2027-01-04T17:00:00Z',
    ...overrides,
  };
}

export function buildEmployee(overrides = {}) {
  return buildMember({
    id: 'member-theo',
    role: 'employee',
    displayName: 'Theo Brooks',
    email: 'theo@harbor.example',
    extension: '802',
    ...overrides,
  });
}

export function buildBusiness(overrides = {}) {
  return {
    id: 'business-harbor',
    name: 'Harbor Plumbing',
    timeZone: 'America/Los_Angeles',
    checklistState: 'completed',
    ...overrides,
  };
}

/** The owner's session, unless `member` is overridden. */
export function buildSession(overrides = {}) {
  return {
    userId: 'user-maya',
    email: 'maya@harbor.example',
    deviceId: 'device-1',
    member: buildMember(),
    business: buildBusiness(),
    invitations: [],
    ...overrides,
  };
}

export function buildNumber(overrides = {}) {
  return {
    id: 'number-main',
    e164: '+14155550132',
    label: 'Main line',
    state: 'active',
    route: { type: 'member', id: 'member-maya' },
    assignedMemberIds: ['member-maya', 'member-theo'],
    ...overrides,
  };
}

/** An incoming call that is ringing. */
export function buildCall(overrides = {}) {
  return {
    id: 'call-1',
    version: 1,
    direction: 'in',
    state: 'ringing',
    remote: '+12025550143',
    contact: null,
    numberId: 'number-main',
    numberLabel: 'Main line',
    numberE164: '+14155550132',
    memberId: null,
    memberName: null,
    transferredFromId: null,
    transferredFromName: null,
    transfer: null,
    recordingStartedAt: null,
    recordingCount: 0,
    blockReason: null,
    reportCount: 0,
    pressedDigits: '',
    routeName: '',
    startedAt: new Date().toISOString(),
    answeredAt: null,
    endedAt: null,
    durationSec: 0,
    voicemail: null,
    ...overrides,
  };
}

export function buildLeg(overrides = {}) {
  return {
    id: 'leg-1',
    state: 'ringing',
    endReason: null,
    deviceId: null,
    call: buildCall(),
    ...overrides,
  };
}

/** A leg on this device, of a call that was answered 4:12 ago. */
export function buildConnectedLeg(callOverrides = {}) {
  const answeredAt = new Date(Date.now() - 252_000).toISOString();
  const call = buildCall({ state: 'active', answeredAt, ...callOverrides });
  return buildLeg({ state: 'connected', deviceId: 'device-1', call });
}

export function buildMenu(overrides = {}) {
  return {
    id: 'menu-main',
    name: 'Main menu',
    greeting: null,
    options: [],
    timeoutSec: 5,
    timeoutAction: { type: 'voicemail', id: null },
    allowExtensionDial: true,
    numberIds: [],
    ...overrides,
  };
}

export function buildRingGroup(overrides = {}) {
  return {
    id: 'group-sales',
    name: 'Sales',
    memberIds: ['member-maya', 'member-theo'],
    ringSec: 20,
    noAnswerTarget: { type: 'voicemail', id: null },
    ...overrides,
  };
}

export function buildOffer(overrides = {}) {
  return {
    sku: 'number_slot_1',
    isPaid: false,
    isPending: false,
    monthlyPrice: 499,
    currency: 'USD',
    ...overrides,
  };
}

export function buildPort(overrides = {}) {
  return {
    id: 'port-1',
    e164: '+17075550188',
    carrier: 'Coastline Wireless',
    accountNumber: '48213-07',
    holderName: 'Maya Chen',
    state: 'submitted',
    rejectReason: '',
    numberId: 'number-2',
    needsPayment: true,
    timeline: [{ state: 'submitted', occurredAt: '2027-01-11T17:00:00Z' }],
    createdAt: '2027-01-11T17:00:00Z',
    updatedAt: '2027-01-11T17:00:00Z',
    ...overrides,
  };
}

export function buildPreview(overrides = {}) {
  return {
    kind: 'text',
    text: 'Can someone come this week?',
    attachmentCount: 0,
    isFailed: false,
    authorId: null,
    durationSec: 0,
    ...overrides,
  };
}

/** A conversation that has been read, with a number that is not a contact. */
export function buildConversation(overrides = {}) {
  return {
    id: 'conversation-1',
    version: 1,
    numberId: 'number-main',
    remote: '+12025550143',
    contact: null,
    canReply: true,
    isOptedOut: false,
    lastActivityAt: '2027-01-08T17:00:00Z',
    preview: buildPreview(),
    inboundCount: 1,
    unreadCount: 0,
    firstUnreadAt: null,
    activityCount: 1,
    isDone: false,
    isSpam: false,
    assigneeId: null,
    waitingSince: null,
    nextScheduledAt: null,
    hasTextToReview: false,
    ...overrides,
  };
}

export function buildCallSettings(overrides: Partial<CallSettings> = {}): CallSettings {
  return {
    spamBlocking: true,
    announceRecording: true,
    voicemailGreeting: null,
    blockedCallCount: 0,
    ...overrides,
  };
}

export function buildMemo(overrides = {}) {
  return {
    id: 'memo-1',
    contactId: 'contact-1',
    callId: null,
    authorId: buildMember().id,
    authorName: 'Maya Chen',
    text: 'Prefers afternoons.',
    createdAt: '2027-01-05T17:00:00Z',
    editedAt: null,
    ...overrides,
  };
}
