<resources>
    <color name="page">#1A1A2E</color>
    <color name="accent">#8DBDF5</color>
</resources>
