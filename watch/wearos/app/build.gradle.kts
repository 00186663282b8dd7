plugins {
    alias(libs.plugins.android.application)
    alias(libs.plugins.kotlin.compose)
}

android {
    namespace = "app.speakertimer.wear"
    compileSdk = 36

    defaultConfig {
        // The Data Layer connects only apps with the same applicationId and signing certificate.
        applicationId = "app.speakertimer"
        minSdk = 30
        targetSdk = 36
        // Google Play requires a versionCode that no phone build uses.
        versionCode = 1_000_001
        versionName = "1.0.0"
    }

    signingConfigs {
        getByName("debug") {
            // The phone app's debug keystore, which `expo prebuild` creates.
            storeFile = rootProject.file("../../android/app/debug.keystore")
            storePassword = "android"
            keyAlias = "androiddebugkey"
            keyPassword = "android"
        }
        create("release") {
            storeFile = providers.gradleProperty("releaseStoreFile").orNull?.let { file(it) }
            storePassword = providers.gradleProperty("releaseStorePassword").orNull
            keyAlias = providers.gradleProperty("releaseKeyAlias").orNull
            keyPassword = providers.gradleProperty("releaseKeyPassword").orNull
        }
    }

    buildTypes {
        release {
            isMinifyEnabled = true
            isShrinkResources = true
            proguardFiles(
                getDefaultProguardFile("proguard-android-optimize.txt"),
                "proguard-rules.pro",
            )
            signingConfig = signingConfigs.getByName("release")
        }
    }

    compileOptions {
        sourceCompatibility = JavaVersion.VERSION_17
        targetCompatibility = JavaVersion.VERSION_17
    }

    buildFeatures {
        compose = true
    }

    bundle {
        // The phone chooses the language, so an installation needs all of them.
        language {
            enableSplit = false
        }
    }
}

dependencies {
    implementation("app.speakertimer:core")
    implementation(platform(libs.androidx.compose.bom))
    implementation(libs.androidx.activity.compose)
    implementation(libs.androidx.compose.foundation)
    implementation(libs.androidx.core)
    // Replaces Play services' older version, which the Activity Result API does not support.
    implementation(libs.androidx.fragment)
    implementation(libs.androidx.lifecycle.compose)
    implementation(libs.androidx.lifecycle.service)
    implementation(libs.androidx.splashscreen)
    implementation(libs.androidx.wear)
    implementation(libs.androidx.wear.compose.foundation)
    implementation(libs.androidx.wear.compose.material3)
    implementation(libs.androidx.wear.ongoing)
    implementation(libs.kotlinx.coroutines.android)
    implementation(libs.kotlinx.coroutines.play.services)
    implementation(libs.play.services.wearable)
    // The watch provides this library. R8 needs it to resolve the ambient callback's superclass.
    compileOnly(libs.wearable)
}
