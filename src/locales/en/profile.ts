export const profile = {
    guestTitle: "Welcome to Mingyan",
    roles: { doctor: "Doctor", clinic: "Clinic", reviewer: "Reviewer" },
    figures: { orderCount: "Orders", diaryCount: "Diaries", activePolicyCount: "Active policies" },
    nextVisit: "Next visit",
    draftCount_one: "{{count}} draft",
    draftCount_other: "{{count}} drafts",
    rows: {
        myDiaries: "My diaries",
        savedAnalyses: "Saved analyses",
        favourites: "Favourites",
        claims: "Refunds and claims",
        clearSearchHistory: "Clear search history",
        openMarketplace: "Browse as a patient",
        openConsole: "Back to my console",
    },
    roleRows: {
        ProviderApplication: "Join as a doctor or clinic",
        DoctorProfileEditor: "Doctor profile",
        DoctorClinics: "Clinics and invitations",
        ClinicProfileEditor: "Clinic profile",
        ClinicDoctors: "Doctors",
        ClinicBookings: "Bookings by day",
        ClinicStatement: "Statement",
    },
    searchHistoryCleared: "Search history cleared",
    account: {
        title: "Edit account",
        changePhoto: "Change photo",
        removePhoto: "Remove",
        nickname: "Nickname",
        nicknameHint: "Shown on your diaries, comments and bookings.",
        phone: "Mobile number",
        birthDate: "Date of birth",
        birthDateUnset: "Asked at checkout",
        joined: "Joined",
    },
    language: {
        title: "Language",
        system: "Same as my phone",
        en: "English",
        zh: "简体中文",
        note: "Diaries, comments and messages stay in the language they were written in.",
    },
    blocked: {
        title: "Blocked users",
        unblock: "Unblock",
        emptyTitle: "Nobody is blocked",
        emptyText: "You can block someone from their diary, comment or chat.",
    },
    signOut: {
        action: "Sign out",
        title: "Sign out?",
        text: "Unsent diary drafts are deleted from this phone. Everything else stays in your account.",
    },
    privacy: {
        title: "Privacy and terms",
        export: "Export my data",
        exportDetail: "One file with everything we hold about you",
        noticeLabel: "What we keep, and who sees it",
        notice: {
            account: {
                title: "Your number and birthday",
                text: "We use your number to sign you in and to text you about bookings, and your birthday to check that you are 18. No other user, doctor or clinic sees either.",
            },
            face: {
                title: "Face analysis",
                text: "With your separate consent, the photo is measured on our own server. It is deleted within an hour unless you save the result. Only you, and a doctor you share it with, can see it.",
            },
            photos: {
                title: "Photos and messages",
                text: "We remove location and camera details from every photo. Diary photos become public after review. Claim photos go to our reviewers. A chat stays between you and the doctor, unless one of you reports a message.",
            },
            location: {
                title: "Your location",
                text: "It never leaves your phone. We store the city you chose. When you sort by distance, your phone asks us for the nearest clinics’ details, and we keep no record of that.",
            },
            orders: {
                title: "Orders and ratings",
                text: "A clinic sees your nickname, the treatment and your booking time. Your ratings are only ever shown as part of a total.",
            },
            rights: {
                title: "Your choices",
                text: "You can export your data, withdraw consent or delete your account at any time. We then keep only the payment records that the law requires, without your details.",
            },
        },
        termsLabel: "Terms",
        terms: {
            medical: {
                title: "Information, not diagnosis",
                text: "Analyses, diaries and chats help you prepare. Only a doctor who has examined you can advise a treatment.",
            },
            purchases: {
                title: "Buying a treatment",
                text: "You must be 18 or older. The clinic performs the treatment. Refunds are automatic until 24 hours before your visit, and reviewed after that.",
            },
            content: {
                title: "What you publish",
                text: "Write about your own experience, good or bad. We remove advertising, abuse and other people’s personal details.",
            },
        },
    },
    about: {
        title: "About",
        name: "Mingyan 明颜",
        version: "Version {{version}}",
        commitments: {
            licences: {
                title: "Checked licences",
                text: "A reviewer checks every clinic and doctor before they appear.",
            },
            prices: { title: "Open prices", text: "Listed prices stand beside what patients say they really paid." },
            diaries: {
                title: "Real diaries",
                text: "A verified diary comes from a completed order. Clinics can’t hide or reorder them.",
            },
            refunds: {
                title: "Your money protected",
                text: "Instant refunds before you book, and we pay approved compensation first.",
            },
        },
        credits: "Typeface: Inter (SIL Open Font License)\nIcons: Ionicons (MIT License)",
    },
    deletion: {
        title: "Delete account",
        lead: "This can’t be undone.",
        text: "You can register again with the same number, as a new, empty account.",
        consequences: {
            provider: {
                title: "Your listings close",
                text: "Your doctor profile, or a clinic that only you run, is hidden. Patients with unused orders are refunded.",
            },
            content: {
                title: "Your content is deleted",
                text: "Diaries, drafts, analyses, photos, comments, likes, messages, design requests, favourites and search history.",
            },
            orders: {
                title: "Open orders are closed",
                text: "Unpaid orders are cancelled and unused ones refunded. If a visit is less than 24 hours away, a reviewer decides. You can no longer file a claim.",
            },
            records: {
                title: "Payment records stay",
                text: "We keep amounts and payment references as the law requires, without your name or number.",
            },
        },
        acknowledgement: "I understand that my account and content will be deleted for good.",
        action: "Delete my account",
        done: "Your account has been deleted.",
    },
};
