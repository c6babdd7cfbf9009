export type AuthParamList = {
  ChangePassword: undefined;
};
