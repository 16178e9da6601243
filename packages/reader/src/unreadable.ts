import type { Reading } from '@lotto/core';

export function unreadable(why?: Reading['unreadable']): Reading {
  return {
    status: 'unreadable',
    tickets: [],
    confidence: 0,
    doubts: [],
    engine: 'embedded',
    unreadable: why,
  };
}
