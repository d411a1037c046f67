import { previewStore } from './previewStore';
import type { Entitlements } from './types';

export const entitlements: Entitlements | null = previewStore;
