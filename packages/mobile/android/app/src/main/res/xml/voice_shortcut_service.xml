<!-- The service declares no accessibilityEventTypes, so it receives no accessibility event. -->
<accessibility-service xmlns:android="http://schemas.android.com/apk/res/android"
    android:accessibilityFeedbackType="feedbackGeneric"
    android:accessibilityFlags="flagRequestAccessibilityButton"
    android:canRetrieveWindowContent="false"
    android:description="@string/voice_shortcut_description"
    android:isAccessibilityTool="true"
    android:summary="@string/voice_shortcut_summary" />
