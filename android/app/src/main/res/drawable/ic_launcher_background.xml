<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="270" android:startColor="#C9622F" android:endColor="#A2441E" />
</shape>
