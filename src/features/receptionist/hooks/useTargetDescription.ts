import { describeTarget, type Target, type TargetDescription } from '../lib/targets';
import { useTargetDirectory } from './useTargetDirectory';

/** Follows renames and online states live. */
export function useTargetDescription(target: Target): TargetDescription {
  return describeTarget(target, useTargetDirectory());
}
