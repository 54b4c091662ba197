export type AccountParams = {
    SignIn: undefined;
    Notifications: undefined;
    EditAccount: undefined;
    Language: undefined;
    BlockedUsers: undefined;
    Privacy: undefined;
    About: undefined;
    DeleteAccount: undefined;
};
