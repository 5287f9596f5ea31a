<resources>
    <style name="BaseAppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:statusBarColor">@color/primary</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="colorPrimary">@color/primary</item>
    </style>

    <style name="AppTheme" parent="@style/BaseAppTheme" />
</resources>
