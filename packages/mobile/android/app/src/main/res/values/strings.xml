<resources>
    <string name="app_name">Shoreline</string>
    <string name="voice_shortcut_label">Shoreline voice assistant</string>
    <string name="voice_shortcut_summary">Talk to Shoreline from any screen</string>
    <string name="voice_shortcut_description">Opens the Shoreline voice assistant when you use the accessibility button or shortcut. It does not read your screen, see what you type or control other apps.</string>
</resources>
