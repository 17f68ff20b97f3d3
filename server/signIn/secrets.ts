import { hash, randomBytes } from 'node:crypto';

export function mintSecret(): string {
  return randomBytes(32).toString('base64url');
}

export function digestSecret(secret: string): string {
  return hash('sha256', secret);
}
