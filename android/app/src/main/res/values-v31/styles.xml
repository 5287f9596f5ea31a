<resources>
    <style name="AppTheme" parent="@style/BaseAppTheme">
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/ic_launcher_foreground</item>
        <item name="android:windowSplashScreenBackground">@color/primary</item>
    </style>
</resources>
