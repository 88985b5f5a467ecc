export const more = {
  destinations: "Go to",
  nearbyReports: "Nearby reports",
  settings: "Settings",
  language: "Language",
  theme: "Theme",
  themes: { system: "Auto", light: "Light", dark: "Dark" },
  textSize: "Text size",
  about: "About",
  formatVersion: (version: string) => `Version ${version}`,
};

export const privacy = {
  title: "Privacy notice",
  summary: "You can report without an account. Your name is never shown on a report.",
  sections: {
    public: {
      title: "What everyone can see",
      body: "A report's photos, description, category, pin, time and status are public, and go to the responsible agency. Keep faces, number plates and personal details out of them. Hidden camera data is removed from every photo.",
    },
    location: {
      title: "Your location",
      body: "Nojor reads your location only while you use it. It is sent to the server to find reports near you, and saved only as the pin of a report or the stamp on field work that you send.",
    },
    device: {
      title: "This phone",
      body: "A random code links this phone to your reports and follows, and counts the daily limit. It is never shown to anyone. Drafts, unsent items and recently viewed pages are kept on this phone.",
    },
    account: {
      title: "If you sign in",
      body: "Your email address is used to send your sign-in code. You can delete your account at any time. Your reports then stay public, with no link to you.",
    },
    staff: {
      title: "If you work for an agency",
      body: "Field updates and surveys carry your name, the time and the place. They belong to your agency, which keeps every change in its history. An approved photo may be published without your name to show that a problem was fixed.",
    },
    services: {
      title: "Other services",
      body: "Maps come from Google or Apple. If the app crashes, Google's Firebase Crashlytics may receive the technical details and your role, never your name or your reports. There are no adverts.",
    },
  },
};
