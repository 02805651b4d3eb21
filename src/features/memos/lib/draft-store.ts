import type { Call } from '@/src/api/types';
import { createUserStore } from '@/src/data/user-storage';

import type { MemoValues } from './memo-form';
import type { MemoSubject } from './memo-subject';

interface Draft extends MemoValues {
  /** Absent from a draft that version 0.1 stored. */
  subject?: MemoSubject;
}

interface DraftState {
  /** Keyed by the id of the edited memo, or of a new memo's call or contact. */
  drafts: Record<string, Draft | undefined>;
  /** The ended calls that the prompt offers, newest first. */
  promptedCalls: Call[];
}

function listCallsWithDrafts({ drafts, promptedCalls }: DraftState): Call[] {
  return promptedCalls.filter(({ id }) => drafts[id]);
}

export const useMemoDraftStore = createUserStore<DraftState>(
  'memo-drafts',
  () => ({ drafts: {}, promptedCalls: [] }),
  { partialize: (state) => ({ ...state, promptedCalls: listCallsWithDrafts(state) }) },
);

export function useHasDraft(draftId: string): boolean {
  return useMemoDraftStore(({ drafts }) => drafts[draftId] !== undefined);
}

export function getDraft(draftId: string): Draft | undefined {
  return useMemoDraftStore.getState().drafts[draftId];
}

export function listDraftIds(): string[] {
  return Object.keys(useMemoDraftStore.getState().drafts).filter((draftId) => getDraft(draftId));
}

export function setDraft(draftId: string, draft: Draft | undefined): void {
  useMemoDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [draftId]: draft } }));
}

/** Replaces earlier prompts, except those with a draft. */
export function addPrompt(call: Call): void {
  useMemoDraftStore.setState((state) => ({
    promptedCalls: [call, ...listCallsWithDrafts(state).filter(({ id }) => id !== call.id)],
  }));
}

export function removePrompt(callId: string): void {
  useMemoDraftStore.setState(({ promptedCalls }) => ({
    promptedCalls: promptedCalls.filter(({ id }) => id !== callId),
  }));
}
