import { readFileSync } from 'node:fs';

export const FLEET = JSON.parse(readFileSync('dev/seed/fleet.json', 'utf8'));
