export type ImportsParamList = {
  QuestionImport: undefined;
  QuestionExport:
    { search?: string; topicId?: string; type?: 'single' | 'multi' | 'fill' | 'dragdrop' } | undefined;
};
