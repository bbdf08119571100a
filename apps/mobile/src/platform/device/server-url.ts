import { z } from 'zod';

export function serverUrl(): string {
  return z
    .url('Set EXPO_PUBLIC_SERVER_URL to the server’s address when you build the app')
    .parse(process.env.EXPO_PUBLIC_SERVER_URL)
    .replace(/\/$/, '');
}
