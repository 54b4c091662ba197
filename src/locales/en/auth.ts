export const auth = {
    phone: {
        title: "Welcome to Mingyan",
        text: "Sign in with your mobile number. Clinics and doctors never see it.",
        label: "Mobile number",
        submit: "Send code",
        agreement: "By signing in you accept the terms and the privacy notice.",
        readNotice: "Read the terms and privacy notice",
    },
    code: {
        title: "Enter your code",
        text: "We sent 6 digits to +86 {{phone}}.\nThe code works for 5 minutes.",
        label: "Sign-in code",
        resend: "Resend code",
        resendIn: "Resend in {{seconds}} s",
        changeNumber: "Change number",
    },
};
