import { buildPage } from '../../dev/fakeApi/rows/institute';
import { buildContentImage, buildLesson } from '../../dev/fakeApi/rows/lessons';
import { createTestServices, type TestServicesOptions } from '../../test/createTestServices';

const image = buildContentImage();
const lesson = buildLesson({ assets: { formulas: [], images: [image] } });

async function startApp(options?: TestServicesOptions) {
  const { services, fakeApi, device } = await createTestServices(options);
  const { myLessonsStore, imageCache } = services.content.getMemberContent(fakeApi.session.me.member.id);
  fakeApi.setResponse('importLesson', ({ path }) => ({ ...lesson, id: path.id }));
  await myLessonsStore.getState().restore();
  return { services, fakeApi, device, imageCache, getState: myLessonsStore.getState };
}

async function startAppWithLesson() {
  const app = await startApp();
  await app.getState().importLesson(lesson.id);
  return app;
}

describe('My Lessons', () => {
  it('reads a lesson offline after a restart', async () => {
    const { fakeApi, device } = await startAppWithLesson();
    fakeApi.setOffline(true);

    const { getState } = await startApp({ fakeApi, device });

    expect(await getState().loadLesson(lesson.id)).toEqual(lesson);
  });

  it('stores the images of a lesson', async () => {
    const { imageCache } = await startAppWithLesson();

    expect(await imageCache.getUri(image)).not.toBeNull();
  });

  it('does not list a lesson whose image failed to download', async () => {
    const { device, getState } = await startApp();
    jest.mocked(device.files.download).mockRejectedValue(new Error('offline'));

    await expect(getState().importLesson(lesson.id)).rejects.toThrow();

    expect(getState().savedLessons).toEqual([]);
  });

  it('remembers the reading position after a restart', async () => {
    const { fakeApi, device, getState } = await startAppWithLesson();
    await getState().savePosition(lesson.id, { rowIndex: 7, progress: 0.5 });

    const restartedApp = await startApp({ fakeApi, device });

    expect(restartedApp.getState().savedLessons).toMatchObject([{ position: { rowIndex: 7 } }]);
  });

  it('keeps the furthest progress when a lesson is read again', async () => {
    const { getState } = await startAppWithLesson();
    await getState().savePosition(lesson.id, { rowIndex: 0, progress: 1 });

    await getState().savePosition(lesson.id, { rowIndex: 2, progress: 0.1 });

    expect(getState().savedLessons).toMatchObject([{ position: { rowIndex: 2, progress: 1 } }]);
  });

  it('replaces a lesson that its author changed', async () => {
    const { fakeApi, getState } = await startAppWithLesson();
    const editedLesson = buildLesson({ version: 2, title: 'Edited' });
    fakeApi.setResponse('listMyLessons', buildPage([editedLesson]));
    fakeApi.setResponse('getLesson', editedLesson);

    await getState().synchronize();

    expect(await getState().loadLesson(lesson.id)).toEqual(editedLesson);
  });

  it('downloads the other lessons when the image of one fails', async () => {
    const { fakeApi, device, getState } = await startApp();
    const textLesson = buildLesson({ id: 'text-lesson' });
    fakeApi.setResponse('listMyLessons', buildPage([lesson, textLesson]));
    fakeApi.setResponse('getLesson', ({ path }) => (path.id === lesson.id ? lesson : textLesson));
    jest.mocked(device.files.download).mockRejectedValue(new Error('status 404'));

    await expect(getState().synchronize()).rejects.toThrow();

    expect(getState().savedLessons).toMatchObject([{ id: 'text-lesson' }]);
  });

  it('does not download an unchanged lesson again', async () => {
    const { fakeApi, getState } = await startAppWithLesson();
    fakeApi.setResponse('listMyLessons', buildPage([lesson]));

    await getState().synchronize();

    expect(fakeApi.getRequests('getLesson')).toEqual([]);
  });

  it('drops a lesson that the server no longer lists', async () => {
    const { fakeApi, getState } = await startAppWithLesson();
    fakeApi.setResponse('listMyLessons', buildPage([]));

    await getState().synchronize();

    expect(getState().savedLessons).toEqual([]);
  });

  it('keeps its lessons when a synchronization fails', async () => {
    const { fakeApi, getState } = await startAppWithLesson();
    fakeApi.setOffline(true);

    await expect(getState().synchronize()).rejects.toThrow();

    expect(getState().savedLessons).toHaveLength(1);
  });

  it('downloads a lesson again when its file is truncated', async () => {
    const { device, fakeApi, getState } = await startAppWithLesson();
    fakeApi.setResponse('getLesson', lesson);
    jest.mocked(device.files.readText).mockResolvedValueOnce('{"id":');

    expect(await getState().loadLesson(lesson.id)).toEqual(lesson);
  });

  it('removes the images of a removed lesson', async () => {
    const { imageCache, getState } = await startAppWithLesson();

    await getState().removeLesson(lesson.id);

    expect(await imageCache.getUri(image)).toBeNull();
  });

  it('keeps an image that another lesson uses', async () => {
    const { imageCache, getState } = await startAppWithLesson();
    await getState().importLesson('lesson-2');

    await getState().removeLesson(lesson.id);

    expect(await imageCache.getUri(image)).not.toBeNull();
  });

  it('leaves no lesson on the phone after sign-out', async () => {
    const { services, fakeApi, device } = await startAppWithLesson();

    await services.sessionStore.getState().signOut();

    const restartedApp = await startApp({ fakeApi, device });
    expect(restartedApp.getState().savedLessons).toEqual([]);
  });
});
