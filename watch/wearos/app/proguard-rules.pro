# The watch's shared library calls these classes. The consumer rule of androidx.wear allows
# optimization, which can disable ambient mode in a release build.
-keep class androidx.wear.ambient.** { *; }
