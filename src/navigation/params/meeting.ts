export type MeetingParamList = {
  MeetingRoom: undefined;
};
