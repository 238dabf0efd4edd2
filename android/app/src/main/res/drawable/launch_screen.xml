<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item>
        <shape>
            <gradient
                android:angle="315"
                android:startColor="@color/brand_start"
                android:centerColor="@color/brand_middle"
                android:endColor="@color/brand_end" />
        </shape>
    </item>
    <!-- In the very centre, where the system's splash leaves it. -->
    <item>
        <bitmap android:gravity="center" android:src="@drawable/launch_logo" />
    </item>
    <item android:top="260dp">
        <bitmap android:gravity="center" android:src="@drawable/launch_words" />
    </item>
</layer-list>
