import type { OwnerCheck } from "./ownerCheck";

// A browser offers no such check, so the lock is unavailable there.

export const hasBiometrics = async (): Promise<boolean> => false;
export const checkOwner = async (): Promise<OwnerCheck> => "impossible";
