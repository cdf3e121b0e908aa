export default {
  title: "Settings",
  password: "Change password",
  server: "Server address",
  language: "Language",
  phoneLanguage: "Automatic",
  signOut: "Sign out",
  signOutKeeps: "Signing out deletes nothing. To sign in again you need reception.",
  unsent: {
    one: "1 entry is not sent yet. If you sign out, it waits on this phone until you sign in again.",
    other: "%{count} entries are not sent yet. If you sign out, they wait on this phone until you sign in again.",
  },
};
