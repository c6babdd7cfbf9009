import sharp from 'sharp';
import { requireBody } from '../../dev/apiClient.js';
import type { MemberClient } from '../../dev/memberClients.js';

export function createPng(background = '#3b4bd8', width = 40): Promise<Buffer> {
  return sharp({ create: { width, height: 20, channels: 3, background } })
    .png()
    .toBuffer();
}

export function postImage(member: MemberClient, data: Buffer) {
  return member.post('/content-images').attach('file', data, 'image.png');
}

/** Returns the stored image and the Markdown that displays it. */
export async function uploadImage(member: MemberClient, background?: string) {
  const image = await requireBody(postImage(member, await createPng(background)));
  return { ...image, reference: `![Diagram](image:${image.id})` };
}
