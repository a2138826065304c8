import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { getInterestId } from '../../dev/members.js';
import { readFixture, toBlob } from '../media/files.js';
import { postMedia, uploadPhoto, uploadVideo, uploadVoiceNote } from '../support/media.js';
import { createMember, type TestMember } from '../support/members.js';
import { createPost, listPostIds, submitPost } from '../support/posts.js';
import { setUpTestServer } from '../support/test-server.js';

const server = await setUpTestServer();

const listOwnPostIds = (author: TestMember) => listPostIds(author, `/users/${author.id}/posts`);

async function uploadAll(author: TestMember, uploads: (typeof uploadPhoto)[]) {
  const media = await Promise.all(uploads.map((upload) => upload(author)));
  return media.map(({ key }) => key);
}

describe('POST /posts', () => {
  it('stores text as typed, with its tags in order', async () => {
    const body = '<b>100%</b> _true_\n"quoted" 李明';
    const interestIds = ['ramen', 'jazz'].map(getInterestId);

    const post = await createPost(await createMember(server), { body, interestIds });

    expect(post).toMatchObject({ body, interests: [{ name: 'Ramen' }, { name: 'Jazz' }] });
  });

  it('counts an emoji sequence as one character', async () => {
    const response = await submitPost(await createMember(server), { body: `${'a'.repeat(999)}👩‍👩‍👧` });

    expect(response.status).toBe(200);
  });

  it.each([
    ['four photos', [uploadPhoto, uploadPhoto, uploadPhoto, uploadPhoto]],
    ['a video', [uploadVideo]],
    ['a voice note', [uploadVoiceNote]],
  ])('attaches %s, in order and without text', async (_name, uploads) => {
    const author = await createMember(server);
    const mediaKeys = await uploadAll(author, uploads);

    const post = await createPost(author, { body: '', mediaKeys });

    expect(post.media.map(({ key }) => key)).toEqual(mediaKeys);
  });

  it.each([
    ['1,001 characters', { body: 'a'.repeat(1001) }, 'text_too_long'],
    ['only white space', { body: ' \n ' }, 'empty_post'],
    ['a NUL character', { body: 'a\0' }, 'invalid_input'],
    ['no tag', { interestIds: [] }, 'too_few_tags'],
    [
      'four tags',
      { interestIds: ['jazz', 'ramen', 'chess', 'tea'].map(getInterestId) },
      'too_many_tags',
    ],
    ['an unknown tag', { interestIds: [randomUUID()] }, 'invalid_input'],
    ['five photos', { mediaKeys: ['a', 'b', 'c', 'd', 'e'] }, 'too_many_photos'],
    ['an unknown media key', { mediaKeys: ['unknown'] }, 'invalid_attachment'],
  ])('rejects %s', async (_name, input, code) => {
    const author = await createMember(server);

    expect(await submitPost(author, input)).toMatchObject({ status: 422, body: { code } });
    expect(await listOwnPostIds(author)).toEqual([]);
  });

  it.each([
    ['a photo with a video', [uploadPhoto, uploadVideo]],
    ['two voice notes', [uploadVoiceNote, uploadVoiceNote]],
  ])('rejects %s, and leaves the uploads attachable', async (_name, uploads) => {
    const author = await createMember(server);
    const mediaKeys = await uploadAll(author, uploads);

    const response = await submitPost(author, { mediaKeys });

    expect(response).toMatchObject({ status: 422, body: { code: 'mixed_attachments' } });
    expect((await submitPost(author, { mediaKeys: mediaKeys.slice(1) })).status).toBe(200);
  });

  it("rejects another user's upload", async () => {
    const { key } = await uploadPhoto(await createMember(server));

    const response = await submitPost(await createMember(server), { mediaKeys: [key] });

    expect(response).toMatchObject({ status: 422, body: { code: 'invalid_attachment' } });
  });

  it('acceptance 10: rejects a 3-minute voice note, which leaves no key to post', async () => {
    const author = await createMember(server);

    const upload = await postMedia(author, { file: toBlob(await readFixture('voice-180s.m4a')) });
    const submission = await submitPost(author, { mediaKeys: [upload.body.key] });

    expect(upload).toMatchObject({ status: 422, body: { code: 'voice_too_long' } });
    expect(submission.status).toBe(422);
    expect(await listOwnPostIds(author)).toEqual([]);
  });

  it('creates one post for concurrent requests with one clientPostId', async () => {
    const author = await createMember(server);
    const input = { clientPostId: 'draft-1', mediaKeys: await uploadAll(author, [uploadPhoto]) };

    const posts = await Promise.all([1, 2, 3].map(() => createPost(author, input)));

    expect(await listOwnPostIds(author)).toEqual([...new Set(posts.map(({ id }) => id))]);
    expect(await listOwnPostIds(author)).toHaveLength(1);
  });

  it('scopes clientPostId to its author', async () => {
    const first = await createPost(await createMember(server), { clientPostId: 'shared' });
    const second = await createPost(await createMember(server), { clientPostId: 'shared' });

    expect(second.id).not.toBe(first.id);
  });

  it('allows 30 posts an hour, and still answers a retry', async () => {
    const author = await createMember(server);
    for (let index = 0; index < 30; index++) await createPost(author, { clientPostId: `${index}` });

    expect(await submitPost(author)).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
    expect((await submitPost(author, { clientPostId: '29' })).status).toBe(200);
  });
});

describe('DELETE /posts/{id}', () => {
  it('removes the post from every list', async () => {
    const author = await createMember(server);
    const { id } = await createPost(author);

    await author.delete(`/posts/${id}`);

    for (const path of [
      '/feed',
      `/users/${author.id}/posts`,
      `/interests/${getInterestId('jazz')}/posts`,
    ]) {
      expect(await listPostIds(author, path)).not.toContain(id);
    }
  });

  it('erases the text and releases the media', async () => {
    const author = await createMember(server);
    const { id } = await createPost(author, { mediaKeys: await uploadAll(author, [uploadPhoto]) });

    await author.delete(`/posts/${id}`);

    const rows = await server.context.db
      .selectFrom('posts')
      .innerJoin('media', 'media.ownerId', 'posts.authorId')
      .select(['body', 'isAttached'])
      .where('id', '=', id)
      .execute();
    expect(rows).toEqual([{ body: '', isAttached: false }]);
  });

  it("answers 404 for another user's post", async () => {
    const [author, other] = await Promise.all([createMember(server), createMember(server)]);
    const { id } = await createPost(author);

    expect((await other.delete(`/posts/${id}`)).status).toBe(404);
    expect(await listOwnPostIds(author)).toEqual([id]);
  });
});
