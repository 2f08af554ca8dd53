export {};

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      SignIn: undefined;
      CodeSignIn: { email: string; isPasswordForgotten: boolean };
      ConfirmEmail: undefined;
      ChangePassword: undefined;
    }
  }
}
