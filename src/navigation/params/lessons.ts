export type LessonsParamList = {
  LessonReader: { lessonId: string };
  LessonEditor: { lessonId?: string } | undefined;
};
