import org.gradle.api.tasks.testing.logging.TestExceptionFormat
import org.jetbrains.kotlin.gradle.dsl.JvmTarget

plugins {
    alias(libs.plugins.kotlin.jvm)
    alias(libs.plugins.kotlin.serialization)
}

group = "app.speakertimer"

java {
    sourceCompatibility = JavaVersion.VERSION_17
    targetCompatibility = JavaVersion.VERSION_17
}

// The test driver has its own source set, so that the app does not contain it.
val driver: SourceSet = sourceSets.create("driver")

kotlin {
    compilerOptions {
        jvmTarget = JvmTarget.JVM_17
        // Hides newer JDK methods such as List.reversed(), which Android has only from API 35.
        freeCompilerArgs.add("-Xjdk-release=17")
        allWarningsAsErrors = true
    }
    // The phone module's inbox does not use the Android SDK either, so it is tested here.
    sourceSets.test {
        kotlin.srcDir(
            "../../../modules/watch-link/android/src/main/java/app/speakertimer/watchlink/inbox",
        )
    }
}

dependencies {
    api(libs.kotlinx.coroutines.core)
    api(libs.kotlinx.serialization.json)
    "driverImplementation"(project)
    testImplementation(driver.output)
    testImplementation(kotlin("test"))
    testImplementation(libs.kotlinx.coroutines.test)
}

tasks.test {
    val fixturesDirectory = layout.projectDirectory.dir("../../fixtures")
    inputs.dir(fixturesDirectory)
    systemProperty("fixturesDirectory", fixturesDirectory.asFile.path)
    useJUnitPlatform()
    testLogging.exceptionFormat = TestExceptionFormat.FULL
}

tasks.register<Jar>("driverJar") {
    description = "Builds the test driver as the executable build/libs/driver.jar."
    archiveFileName = "driver.jar"
    manifest.attributes("Main-Class" to "app.speakertimer.driver.MainKt")
    duplicatesStrategy = DuplicatesStrategy.EXCLUDE
    val libraries = configurations.named("driverRuntimeClasspath")
    dependsOn(libraries)
    from(driver.output, libraries.map { jars -> jars.map(::zipTree) })
}
