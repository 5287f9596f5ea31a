<resources>
    <color name="primary">#006657</color>
</resources>
