/* Makes the browser draw text and inputs as a phone does. */
body {
    font-synthesis: none;
    -webkit-locale: "zh-CN";
    -webkit-font-smoothing: antialiased;
}

input,
textarea {
    outline: none;
}

* {
    scrollbar-width: none;
}

textarea {
    field-sizing: content;
}

div:has(> input[role="switch"]) > div:nth-child(2) {
    background-color: white !important;
}
