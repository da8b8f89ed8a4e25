import type { Medication } from '@cleartide/core';

export function describeDose({ dose, frequency, route }: Medication): string {
  return [dose, frequency, route].filter(Boolean).join(' · ');
}
