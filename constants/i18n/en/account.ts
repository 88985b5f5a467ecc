import { pluralize } from "@/constants/i18n/numerals";

export const signIn = {
  title: "Sign in",
  accountType: "Account type",
  citizen: "Citizen",
  staff: "Agency staff",
  email: "Email address",
  emailInvalid: "Enter an email address, such as name@example.com.",
  citizenHelp:
    "We will email you a six-digit code, so there is no password to remember. You can always report without an account.",
  sendCode: "Email me a code",
  checkEmail: "Check your email",
  formatCodeSent: (email: string) =>
    `We sent a code to ${email}. It works for 10 minutes. If you cannot see it, look in your spam folder.`,
  code: "Six-digit code",
  codeInvalid: "Enter the six digits from the email.",
  resendCode: "Send a new code",
  codeResent: "A new code is on its way",
  changeEmail: "Change email",
  username: "Username",
  usernameRequired: "Enter your username.",
  password: "Password",
  passwordRequired: "Enter your password.",
  showPassword: "Show password",
  hidePassword: "Hide password",
  staffHelp:
    "Your agency gives you these. If you forgot your password, ask your manager to reset it.",
  offlineMessage: "Connect to the internet to continue.",
  throttledTitle: "Too many tries",
  formatRetryDelay: (minuteCount: number) =>
    minuteCount > 60
      ? `Try again in ${pluralize(Math.ceil(minuteCount / 60), "hour")}.`
      : `Try again in ${pluralize(minuteCount, "minute")}.`,
  expiredTitle: "You were signed out",
  expiredMessage: "Sign in again to continue. Anything you have not sent is safe on this phone.",
};

export const account = {
  title: "Account",
  signInHint: "For agency staff, and to keep your reports when you change phones",
  signedIn: "Signed in",
  roles: {
    citizen: "Citizen",
    field: "Field staff",
    contractor: "Contractor",
    supervisor: "Supervisor",
    manager: "Manager",
    auditor: "Auditor",
  },
  changePassword: "Change password",
  currentPassword: "Current password",
  newPassword: "New password",
  newPasswordHint: "At least 8 characters",
  repeatedPassword: "New password again",
  passwordMismatch: "The two new passwords are not the same.",
  otherPhonesSignOut: "You stay signed in on this phone. Every other phone is signed out.",
  savePassword: "Save new password",
  passwordChanged: "Password changed",
  signOut: "Sign out",
  signOutQuestion: "Sign out of this phone?",
  signOutMessage: "What you saved for offline use is removed from this phone.",
  formatUnsentCount: (count: number) => `${pluralize(count, "item")} not sent yet`,
  unsentOnSignOut: "Unsent work waits on this phone until you sign in here again.",
  deleteAccount: "Delete account",
  deleteQuestion: "Delete your account?",
  deleteMessage:
    "Your email address, follows and notifications are deleted for good. Your reports stay public, with no link to you.",
  unsentOnDelete: "Unsent reports are deleted with the account.",
  deleted: "Your account was deleted",
  attach: {
    title: "This phone's reports",
    question: "Add them to your account?",
    benefit: "You will see them, and hear about them, on any phone where you sign in.",
    formatReportCount: (count: number) => `${pluralize(count, "report")} sent from this phone`,
    formatFollowCount: (count: number) => `${pluralize(count, "report")} followed on this phone`,
    sharedPhone:
      "If they are someone else's, choose Not now. They stay with the phone, and appear again when you sign out. Nobody can see who sent a report either way.",
    confirm: "Add to my account",
    decline: "Not now",
    done: "Added to your account",
    reminder: "This phone has reports that are not in your account",
    review: "See",
  },
};

export const accountErrors = {
  invalid_credentials: "The username or password is wrong.",
  incorrect_code: "That code is wrong. Check the newest email and try again.",
  code_expired: "That code no longer works. Ask for a new one.",
  account_deactivated: "This account has been turned off.",
  incorrect_password: "That is not your current password.",
  password_too_short: "Use at least 8 characters.",
  password_too_common: "That password is too easy to guess. Choose another.",
  password_entirely_numeric: "Use letters as well as numbers.",
};
